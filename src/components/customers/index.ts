export {AppointmentSheet} from './AppointmentSheet';
export {CHANNEL_ICONS} from './channelIcons';
export {CustomerBalance} from './CustomerBalance';
export {CustomerFilters} from './CustomerFilters';
export {CustomerGone} from './CustomerGone';
export {DayLine} from './DayLine';
export {DeletedCustomerBanner} from './DeletedCustomerBanner';
export {TermOfferBanner} from './TermOfferBanner';

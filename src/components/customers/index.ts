export {AppointmentSheet} from './AppointmentSheet';
export {CustomerBalance} from './CustomerBalance';
export {CustomerFilters} from './CustomerFilters';
export {CustomerGone} from './CustomerGone';
export {DeletedCustomerBanner} from './DeletedCustomerBanner';
export {TermOfferBanner} from './TermOfferBanner';

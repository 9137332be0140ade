export {ChipRow} from './ChipRow';
export {FilterChip} from './FilterChip';
export {describePeriod} from './describePeriod';
export {PeriodPicker} from './PeriodPicker';
export {SearchBar} from './SearchBar';
export {SearchableOptionSheet} from './SearchableOptionSheet';

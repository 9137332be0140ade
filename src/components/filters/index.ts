export {ChipRow} from './ChipRow';
export {FilterChip} from './FilterChip';
export {PeriodPicker} from './PeriodPicker';
export {SearchBar} from './SearchBar';
export {SearchableOptionSheet} from './SearchableOptionSheet';

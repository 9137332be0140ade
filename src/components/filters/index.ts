export {ChipRow} from './ChipRow';
export {FilterChip} from './FilterChip';
export {FoundOptions} from './FoundOptions';
export {PeriodPicker} from './PeriodPicker';
export {SearchBar} from './SearchBar';
export {SearchableOptionSheet} from './SearchableOptionSheet';

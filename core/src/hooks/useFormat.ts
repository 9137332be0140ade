import {formatterFor, type Formatter} from '../i18n/format';
import {useBook} from './useBook';

export function useFormat(): Formatter {
  return useBook(({settings}) => formatterFor(settings));
}

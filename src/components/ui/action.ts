import type {IconName} from './Icon';

/** A next step that a banner, an empty state or a snackbar offers. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

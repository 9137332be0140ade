import type {OpenAccount} from '../../session/openAccount';
import {updateSettings} from './settings';

/** Makes a picked image the business's logo. It travels as a job's photo does. */
export async function setLogo(
  {db, photos}: OpenAccount,
  sourceUri: string,
): Promise<void> {
  await updateSettings(db, {logoKey: await photos.attach(sourceUri)});
}

/** Resolves to a function that undoes it. */
export async function removeLogo({
  db,
}: OpenAccount): Promise<() => Promise<void>> {
  const {logoKey} = db.state.getState().settings;
  await updateSettings(db, {logoKey: null});
  return () => updateSettings(db, {logoKey});
}

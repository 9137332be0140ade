import {mapLink} from '@ustapad/core/domain/customers/mapLink';
import type {ReactNode} from 'react';

import {mapsSystem} from '@services/browserInfo';

/** A link where the device has a maps app, and otherwise plain text. */
export function Address({address}: {address: string}): ReactNode {
  const system = mapsSystem();
  if (!system) return address;
  return (
    <a
      href={mapLink(address, system)}
      target="_blank"
      rel="noreferrer"
      className="link">
      {address}
    </a>
  );
}

import {usePhotoUri} from '@ustapad/core/hooks/ledger/usePhoto';
import {useEffect, useState} from 'react';
import {Image} from 'react-native';

import type {Size} from '../zoom';

/** Undefined until the photo is on this phone and has been measured. */
export function usePhotoSize(photoKey: string): Size | undefined {
  const {data: uri} = usePhotoUri(photoKey);
  const [sizes, setSizes] = useState<Record<string, Size>>({});

  useEffect(() => {
    if (!uri) return;
    Image.getSize(uri, (width, height) =>
      setSizes(known => ({...known, [photoKey]: {width, height}})),
    );
  }, [photoKey, uri]);

  return sizes[photoKey];
}

import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { useAccountScope } from '@/lib/session/accountScope';
import { useServices } from '@/services/context';

interface RemotePhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** A server path such as `/photos/<id>`. */
  url: string;
  /** Empty for a decorative photo. */
  label: string;
}

export function RemotePhoto({ url, label, ...imageProps }: RemotePhotoProps) {
  const { apiUrl } = useServices();
  const { authorizationHeaders: headers } = useAccountScope().api;
  const source = useMemo(() => ({ uri: apiUrl + url, headers }), [apiUrl, url, headers]);
  return <Image {...imageProps} source={source} accessible={label !== ''} accessibilityLabel={label} />;
}

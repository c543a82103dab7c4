import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image } from 'react-native';

import { useServices } from '@/platform/ServicesContext';

export interface PageImage {
  uri: string;
  /** Width divided by height. */
  aspectRatio: number;
}

export function usePageImage(fileName: string): UseQueryResult<PageImage> {
  const { pageFiles } = useServices();
  return useQuery({
    queryKey: ['pageImage', fileName],
    queryFn: () =>
      new Promise<PageImage>((resolve, reject) => {
        const uri = pageFiles.getUri(fileName);
        Image.getSize(uri, (width, height) => resolve({ uri, aspectRatio: width / height }), reject);
      }),
    staleTime: Infinity,
  });
}

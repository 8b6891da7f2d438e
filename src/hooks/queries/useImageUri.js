import { getImageUri } from '../../services/imageFiles';
import { useStoreQuery } from './useStoreQuery';

// A missing file is looked up again on the next mount, because an import may restore it.
const OPTIONS = { staleTime: (query) => (query.state.data ? Infinity : 0) };

export const useImageUri = (imageName) => useStoreQuery('imageUri', getImageUri, imageName, OPTIONS).data;

import {
  BYTES_PER_MEGABYTE,
  MAX_DOCUMENT_PAGE_COUNT,
  MAX_PICKED_FILE_MEGABYTES,
} from '../../constants/limits';
import { AppError } from '../../utils/AppError';

export function assertFileSize(byteCount) {
  if (byteCount === 0) throw new AppError('file_empty', 'byteCount must be positive, received 0');
  if (byteCount > MAX_PICKED_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new AppError(
      'file_too_large',
      `file must be at most ${MAX_PICKED_FILE_MEGABYTES} MB, received ${byteCount} bytes`,
    );
  }
}

export function assertPageCount(pageCount) {
  if (pageCount > MAX_DOCUMENT_PAGE_COUNT) {
    throw new AppError(
      'too_many_pages',
      `pageCount must be at most ${MAX_DOCUMENT_PAGE_COUNT}, received ${pageCount}`,
    );
  }
}

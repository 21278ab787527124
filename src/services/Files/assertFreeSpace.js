import { BYTES_PER_MEGABYTE } from '../../constants/limits';
import { AppError } from '../../utils/AppError';

export async function assertFreeSpace(fileSystem, requiredByteCount) {
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new AppError(
      'storage_full',
      `${requiredByteCount} bytes are required, ${freeByteCount} are free`,
      {
        details: { megabytes: Math.ceil((requiredByteCount - freeByteCount) / BYTES_PER_MEGABYTE) },
      },
    );
  }
}

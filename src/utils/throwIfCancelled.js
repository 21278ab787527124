import { AppError } from './AppError';

export function throwIfCancelled(signal) {
  if (signal?.aborted) throw new AppError('cancelled', 'signal was aborted');
}

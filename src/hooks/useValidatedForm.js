import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

export const useValidatedForm = (schema, options) =>
  useForm({ resolver: zodResolver(schema), ...options });

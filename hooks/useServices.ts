import { use } from 'react';
import { ServicesContext } from '@/context/services-context';
import type { Services } from '@/types/services.types';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

import { createContext } from 'react';
import type { Services } from '@/types/services.types';

export const ServicesContext = createContext<Services | null>(null);

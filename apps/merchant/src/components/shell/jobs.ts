import type { Href } from 'expo-router';
import type { Job } from '@/state/preferences';

export const JOBS: Record<Job, { label: string; detail: string; opens: Href }> = {
  everything: {
    label: 'Everything',
    detail: 'Opens on the Dashboard, and plays every chime.',
    opens: '/',
  },
  floor: {
    label: 'Floor',
    detail: 'Opens on the tables, and chimes when a dish is ready to serve.',
    opens: '/orders',
  },
  kitchen: {
    label: 'Kitchen',
    detail: 'Opens on the kitchen view, and chimes for what to cook and for changes.',
    opens: '/kitchen',
  },
  door: {
    label: 'Door',
    detail: 'Opens on the queue, and chimes for reservation requests.',
    opens: '/queue',
  },
};

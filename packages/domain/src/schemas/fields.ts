export * as fields from './common';

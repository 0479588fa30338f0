export * from './measures.js';
export * from './openPlant.js';
export * from './refused.js';

import type descriptions from './descriptions.json';

export type ScenarioName = keyof typeof descriptions;

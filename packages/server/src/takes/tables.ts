export interface TakeTables {}

export type StatsServices = object;

export type LabelServices = object;

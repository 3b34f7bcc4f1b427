export const STRINGS = {
  logTitle: 'Registro de PCR',
  rosc: 'RCE',
  noRosc: 'sem RCE',
  describeShockCount: (count: number): string =>
    count === 0 ? 'sem choque' : `${count} ${count === 1 ? 'choque' : 'choques'}`,
};

export const CPR_STRINGS = {
  logTitle: 'Registro de PCR',
  groups: { adult: 'adulto', child: 'criança' },
  treatments: { shock: 'Choque', adrenaline: 'Adrenalina', amiodarone: 'Amiodarona' },

  events: {
    start: 'Início da RCP',
    rosc: 'RCE · pulso presente',
    rearrest: 'Nova parada',
    abandoned: 'Cronômetro deixado aberto: término não registrado',
  },
  describeCycleEnd: (cycleNumber: number): string => `Fim do ciclo ${cycleNumber}`,
  describeNote: (text: string): string => `Nota: ${text}`,

  cycleEndAction: 'Cheque o ritmo e troque quem comprime.',
  adrenalineStages: {
    waiting: 'Adrenalina a cada 3–5\u00A0min',
    due: 'Hora da adrenalina',
    overdue: 'Adrenalina atrasada',
    paused: 'Lembretes pausados',
  },
  noDose: 'Nenhuma dose de adrenalina',
  describeNoDose: (duration: string): string => `Nenhuma dose · ${duration}`,
  describeLastAdrenaline: (duration: string): string => `Adrenalina há ${duration}`,
  describeLastDose: (duration: string): string => `Última dose há ${duration}`,

  describeShockNumber: (shockNumber: number): string => `${shockNumber}º\u00A0choque`,
  describeDoseNumber: (doseNumber: number): string => `${doseNumber}ª\u00A0dose`,
  describeVolume: (volume: string, concentration: string): string =>
    `${volume} de ${concentration}`,
  describeMaxDose: (dose: string): string => `máx. ${dose}`,
  maxDoseReached: 'Máximo atingido',
  /** In the order of the doses that they describe. */
  doseCaptions: {
    adult: {
      shock: ['Bifásico; 360\u00A0J se monofásico'],
      adrenaline: ['IV/IO, a cada 3–5\u00A0min'],
      amiodarone: ['1ª dose, após o 3º choque', '2ª dose, após o 5º choque'],
    },
    child: {
      shock: ['Primeiro', 'Segundo', 'Seguintes'],
      adrenaline: ['IV/IO, diluída'],
      amiodarone: ['Após o 3º choque', '2ª e 3ª doses'],
    },
  },
  lowWeightCaution: 'Confira o peso. Estas doses não valem para a reanimação ao nascer.',
  highWeightCaution: 'Confira o peso. A partir da puberdade, use “Adulto”.',

  rosc: 'RCE',
  noRosc: 'sem RCE',
  roscNotLogged: 'RCE não registrado',
  arrestAfterRosc: 'Nova parada após RCE',
  describeShockCount: (count: number): string =>
    count === 0 ? 'sem choque' : `${count} ${count === 1 ? 'choque' : 'choques'}`,
  totals: {
    shock: 'Choques',
    adrenaline: 'Doses de adrenalina',
    amiodarone: 'Doses de amiodarona',
  },
  describeFirstTime: (duration: string): string => `Primeira vez aos ${duration}`,
  report: {
    patient: 'Paciente',
    start: 'Início',
    end: 'Término',
    duration: 'Duração',
    outcome: 'Desfecho',
    unknown: 'não informado',
  },
};

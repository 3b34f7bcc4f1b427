export const saved = {
  title: 'Salvos',
  savedAt: 'Cálculo salvo em {{date}}, às {{time}}',
  emptyTitle: 'Nenhum cálculo salvo',
  emptyMessage:
    'Em qualquer ferramenta, toque em “Salvar cálculo” para guardar o resultado com uma nota.',
  loadFailedTitle: 'Não foi possível ler os registros',
  loadFailedMessage: 'Nada foi apagado. As calculadoras continuam funcionando.',
} as const;

export const saved = {
  title: 'Salvos',
  savedAt: 'Cálculo salvo em {{date}}, às {{time}}',
  emptyTitle: 'Nenhum cálculo salvo',
  emptyMessage:
    'Em qualquer ferramenta, toque em “Salvar cálculo” para guardar o resultado com uma nota.',
  loadFailedTitle: 'Não foi possível ler os registros',
  loadFailedMessage: 'Nada foi apagado. As calculadoras continuam funcionando.',
  record: {
    addNote: 'Adicionar nota',
    editNote: 'Editar nota',
    copy: 'Copiar registro',
    share: 'Compartilhar',
    shareFailed: 'Não foi possível compartilhar.',
    delete: 'Excluir registro',
    deleteMessage: 'O registro e sua nota saem deste aparelho. Não é possível desfazer.',
    confirmDelete: 'Excluir',
    deleted: 'Registro excluído',
    deleteFailed: 'Não foi possível excluir o registro.',
  },
} as const;

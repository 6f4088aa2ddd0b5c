// Documents. The comment after a name lists its params.

export const DOCUMENT_ROUTES = {
  documentList: 'DocumentList', // houseId, query?
  documentForm: 'DocumentForm', // houseId, recordId, isImported?
  documentScan: 'DocumentScan', // houseId, type?
};

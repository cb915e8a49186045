import writeWorkbook from 'write-excel-file/node';

export function menuForm(file: Uint8Array | string) {
  const form = new FormData();
  form.append('file', new Blob([file]), 'menu');
  return form;
}

/** An .xlsx file of these sheets, by name. */
export function workbook(sheets: Record<string, unknown[][]>): Promise<Buffer> {
  const listed = Object.entries(sheets).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'd-mmm',
  }));
  return writeWorkbook(listed as never).toBuffer();
}

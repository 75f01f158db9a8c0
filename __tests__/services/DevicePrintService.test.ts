import { printToFileAsync } from 'expo-print';

import { DevicePrintService } from '@/services/DevicePrintService';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

it('prints on A4, with margins, whatever the text size of the phone', async () => {
  await new DevicePrintService().printToFile('<p>Report</p>', 'Ana');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

it('returns the file as a named PDF', async () => {
  expect(await new DevicePrintService().printToFile('', 'Ana')).toEqual({
    uri: 'file:///cache/Print/1.pdf',
    name: 'Ana.pdf',
    mimeType: 'application/pdf',
  });
});

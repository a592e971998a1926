import { printAsync } from 'expo-print';
import { Share } from 'react-native';

import { printHtml, shareText } from '@/services/sharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

describe('sharing', () => {
  function createCodedError(code: string) {
    return Object.assign(new Error(code), { code });
  }

  test('shareText passes the text as the message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await shareText('A brief');

    expect(Share.share).toHaveBeenCalledWith({ message: 'A brief' });
  });

  test('shareText resolves when the share sheet is dismissed', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await expect(shareText('A brief')).resolves.toBeUndefined();
  });

  test('shareText rejects when the share sheet fails', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(createCodedError('E_UNABLE_TO_OPEN_DIALOG'));

    await expect(shareText('A brief')).rejects.toThrow('E_UNABLE_TO_OPEN_DIALOG');
  });

  test('printHtml passes the page to the print dialog', async () => {
    await printHtml('<p>A brief</p>');

    expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>A brief</p>' }));
  });

  test('printHtml resolves when the print dialog is cancelled', async () => {
    printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

    await expect(printHtml('<p>A brief</p>')).resolves.toBeUndefined();
  });

  test('printHtml rejects on any other error', async () => {
    printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

    await expect(printHtml('<p>A brief</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});

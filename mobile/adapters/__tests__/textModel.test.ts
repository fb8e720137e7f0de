import { getTextModelModule } from '../../../native/modules/text-model';
import { createPhoneTextModel } from '../textModel';

jest.mock('../../../native/modules/text-model', () => ({ getTextModelModule: jest.fn() }));

function startGeneration() {
  const nativeModule = {
    generateText: jest.fn().mockResolvedValue({ status: 'generated', text: 'A swim' }),
    cancelGeneration: jest.fn(),
  };
  getTextModelModule.mockReturnValue(nativeModule);
  const controller = new AbortController();
  const request = { instructions: 'Summarise', prompt: 'I swam', maxResponseTokens: 40 };
  const result = createPhoneTextModel().generateText(request, controller.signal);
  return { nativeModule, controller, result };
}

it('is absent without the native module', () => {
  getTextModelModule.mockReturnValue(null);

  expect(createPhoneTextModel()).toBeUndefined();
});

it('passes the request in the order of the native parameters', async () => {
  const { nativeModule, result } = startGeneration();

  expect(await result).toEqual({ status: 'generated', text: 'A swim' });
  expect(nativeModule.generateText).toHaveBeenCalledWith('Summarise', 'I swam', 40);
});

it('cancels the native generation when its signal is aborted', () => {
  const { nativeModule, controller } = startGeneration();

  controller.abort();

  expect(nativeModule.cancelGeneration).toHaveBeenCalledTimes(1);
});

it('ignores an abort after the result, which would cancel a later generation', async () => {
  const { nativeModule, controller, result } = startGeneration();
  await result;

  controller.abort();

  expect(nativeModule.cancelGeneration).not.toHaveBeenCalled();
});

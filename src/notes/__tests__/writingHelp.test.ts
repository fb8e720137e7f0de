import { appendQuote, requestWritingHelp } from '../writingHelp';

const BODY = 'The water was cold enough to stop every thought.';

function startRequest({ task = 'summarize', body = BODY, response = 'A swim.', error }) {
  const generateText = jest.fn(async () => {
    if (error) throw error;
    return { status: 'generated', text: response };
  });
  const controller = new AbortController();
  return {
    generateText,
    controller,
    result: requestWritingHelp({ generateText }, task, body, controller.signal),
  };
}

it('passes the entry as the prompt and never as instructions', () => {
  const [{ prompt, instructions }] = startRequest({}).generateText.mock.calls[0];

  expect(prompt).toBe(BODY);
  expect(instructions).not.toContain('water');
});

it.each([
  ['tooShort', 'Cold day'],
  ['tooLong', 'word '.repeat(2_401)],
])('reports %s without calling the model', async (status, body) => {
  const { generateText, result } = startRequest({ body });

  expect(await result).toEqual({ status });
  expect(generateText).not.toHaveBeenCalled();
});

it.each([
  ['"Cold water."', 'Cold water'],
  ['\n## **Cold water**\nOr: Grinning', 'Cold water'],
  ['「冷たい海」', '冷たい海'],
])('reduces the suggested title %j to one plain line', async (response, text) => {
  expect(await startRequest({ task: 'suggestTitle', response }).result).toEqual({
    status: 'generated',
    text,
  });
});

it.each([{ response: ' \n' }, { error: new Error('Injected model failure') }])(
  'reports %p as failed',
  async (options) => {
    expect(await startRequest(options).result).toEqual({ status: 'failed' });
  },
);

it('discards a response that arrives after the abort', async () => {
  const { controller, result } = startRequest({});

  controller.abort();

  expect(await result).toEqual({ status: 'cancelled' });
});

it('appends every line of a result as a quote', () => {
  expect(appendQuote('I swam.\n', 'Why?\nWhat next?')).toBe('I swam.\n\n> Why?\n> What next?\n\n');
});

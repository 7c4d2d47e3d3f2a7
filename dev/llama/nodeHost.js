// The child process of nodeHostClient.ts. It holds one llama.node context and serves calls over IPC.
// It is plain JavaScript so that it starts without a compile step.
const { read } = require('node:fs');

const { loadModel } = require('@fugood/llama.node');

let context;
let contextLength;

/** A text has at most two more tokens than characters, so a short one is not tokenised. */
async function isOversize(text) {
  return (
    text.length + 2 >= contextLength && (await context.tokenize(text)).tokens.length + 1 >= contextLength
  );
}

const methods = {
  async loadModel(params) {
    context = await loadModel(params);
    contextLength = params.n_ctx;
    return context.getModelInfo().metadata['general.name'] ?? '';
  },

  async completion(params) {
    // llama.node stays busy for ever after an oversize prompt, so it must not see one.
    if (await isOversize(params.prompt ?? JSON.stringify(params.messages)))
      throw new Error('Context is full');

    // It also stays busy if a completion ends before this call returns. A pending read of stdin holds the
    // thread pool's only thread until the parent answers `isQueued`.
    read(0, () => {});
    try {
      return context.completion(params);
    } finally {
      process.send({ isQueued: true });
    }
  },

  tokenizeText: async ({ text }) => [...(await context.tokenize(text)).tokens],
  stopCompletion: () => context.stopCompletion(),
  clearCache: () => context.clearCache(),
};

process.on('message', async ({ callId, method, params }) => {
  try {
    process.send({ callId, result: await methods[method](params) });
  } catch (error) {
    process.send({ callId, errorMessage: error.message });
  }
});
process.on('disconnect', () => process.exit());

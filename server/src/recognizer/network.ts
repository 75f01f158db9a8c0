import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

/** Resolves to the same directory from src/recognizer/ and dist/recognizer/. */
const MODEL_DIRECTORY = new URL('../../models/', import.meta.url);

export interface Network {
  /** SHA-256 of the ONNX file, in hexadecimal. */
  checksum: string;
  /** Maps planar RGB `images` of shape [count, 3, height, width] to the flattened output tensor. */
  runInference(images: Float32Array, shape: number[]): Promise<Float32Array>;
}

export async function loadNetwork(fileName: string, threadCount: number): Promise<Network> {
  // The native library reads this variable when it starts, so the import below must stay dynamic.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const model = await readFile(new URL(fileName, MODEL_DIRECTORY));
  const session = await InferenceSession.create(model, {
    // Input shapes vary, so planning memory per shape uses more of it and saves no time.
    enableMemPattern: false,
    intraOpNumThreads: threadCount,
    // A worker thread spins through the gap between layers, then frees its core for decoding and other sessions.
    extra: { session: { intra_op: { spin_duration_us: '100' } } },
  });
  return {
    checksum: createHash('sha256').update(model).digest('hex'),
    async runInference(images, shape) {
      const { output } = await session.run({ image: new Tensor('float32', images, shape) });
      return output.data as Float32Array;
    },
  };
}

import { loadNetwork } from './network.js';
import { readPhoto } from './passes.js';
import { decodePhoto } from './photo.js';

export { InvalidImageError } from './photo.js';

const CHECKSUM_PREFIX_LENGTH = 8;

/** Holds no state between photos, so concurrent calls are safe. */
export interface Recognizer {
  /** Derived from the weights, so it changes whenever they do. */
  modelVersion: string;
  /**
   * Resolves to lines such as ["SYS 128", "DIA 84", "PUL 72"] or ["6.1 mmol/L"], or to [] when no reading is
   * certain. Rejects with `InvalidImageError` when `jpeg` is undecodable or truncated.
   */
  recognizePhoto(jpeg: Uint8Array): Promise<string[]>;
}

/** Loads the networks. `threadCount` is the number of threads that one inference uses. */
export async function loadRecognizer({ threadCount }: { threadCount: number }): Promise<Recognizer> {
  const networks = {
    locator: await loadNetwork('locator.onnx', threadCount),
    reader: await loadNetwork('reader.onnx', threadCount),
    spotter: await loadNetwork('spotter.onnx', threadCount),
  };
  return {
    modelVersion: Object.values(networks)
      .map(({ checksum }) => checksum.slice(0, CHECKSUM_PREFIX_LENGTH))
      .join('-'),
    recognizePhoto: async (jpeg) => readPhoto(networks, await decodePhoto(jpeg)),
  };
}

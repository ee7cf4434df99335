import { readFile } from 'node:fs/promises';
import { dataPath } from '../dataFolder.ts';
import { hubFileSchema, type ModelOptions } from '../models/fetchModelFile.ts';
import { foldModel } from '../models/foldModel.ts';
import { openModel, type ModelOutputs } from '../models/openModel.ts';
import { editPicture, toPicture, type Picture } from '../photos/picture.ts';

export const VIEW_SIDE = 224;
export const ENCODER_GRAPH = dataPath('models/seeing/siglip.onnx');

/** SigLIP 2's embedding of a view, and summaries of its patches from the middle layers. */
export type Encoder = (view: Picture) => Promise<ModelOutputs>;

/** What the encoder sees: the whole picture, squeezed into a square as in its own training. */
export const toView = (picture: Picture): Promise<Picture> =>
  toPicture(editPicture(picture).resize(VIEW_SIDE, VIEW_SIDE, { fit: 'fill' }));

export async function loadEncoder(options: ModelOptions, threads?: number): Promise<Encoder> {
  const listed = await readFile(dataPath('models/seeing/weights.json'), 'utf8');
  const path = await foldModel(ENCODER_GRAPH, hubFileSchema.parse(JSON.parse(listed)), options);
  const run = await openModel(path, threads);
  return ({ data }) => run({ pixels: { type: 'uint8', data, dims: [VIEW_SIDE, VIEW_SIDE, 3] } });
}

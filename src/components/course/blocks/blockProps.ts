import type { ColorName } from '../../../constants/theme';
import type { Block, BlockOfKind } from '../../../schemas/course';

export interface BlockProps<Kind extends Block['kind']> {
  block: BlockOfKind<Kind>;
  /** The colour of the lesson's field. */
  color: ColorName;
}

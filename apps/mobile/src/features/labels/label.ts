import type {
  BuildingResponse,
  FirmResponse,
  LiftResponse,
} from '@/api/generated';

/** Level Q still scans with a quarter of the code scratched or dirty. */
export const ERROR_CORRECTION_LEVEL = 'Q';
export const LABELS_PER_PAGE = 8;

export type LabelFirm = Pick<FirmResponse, 'name' | 'phone'>;

export interface Label {
  lift: Pick<LiftResponse, 'name' | 'qrToken' | 'shortCode'>;
  building: Pick<BuildingResponse, 'name' | 'addressText'>;
}

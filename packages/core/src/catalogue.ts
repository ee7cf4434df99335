export const CATEGORIES = [
  'disease',
  'pest',
  'nutrient',
  'mechanical',
  'environmental',
  'healthy',
] as const;

export const CAUSES = [
  'late_blight',
  'early_blight',
  'rhizoctonia',
  'silver_scurf',
  'common_scab',
  'dry_rot',
  'pink_rot',
  'gray_mold',
  'verticillium_wilt',
  'southern_blight',
  'pvy',
  'plrv',
  'tswv',
  'flea_beetle',
  'tuber_moth',
  'wireworm',
  'colorado_beetle',
  'aphids',
  'leafminer',
  'cyst_nematode',
  'nitrogen',
  'phosphorus',
  'potassium',
  'calcium',
  'magnesium',
  'boron',
  'manganese',
  'iron',
  'bruising',
  'skinning',
  'machinery_cut',
  'heat_stress',
  'frost',
  'herbicide_hormonal',
  'herbicide_carryover',
  'herbicide_contact',
] as const;

export const LABELS = [...CAUSES, 'healthy', 'uncertain'] as const;
export type Label = (typeof LABELS)[number];

/** Look-alikes outside the catalogue. They compete with the causes, and are named as a `suspect`. */
export const SUSPECTS = [
  'bacterial_wilt',
  'ring_rot',
  'wart',
  'zebra_chip',
  'soft_rot',
  'blackleg',
  'powdery_scab',
  'black_dot',
  'white_mould',
  'hail',
  'wind_damage',
  'waterlogging',
  'drought',
  'compaction',
  'ozone',
  'lightning',
  'swollen_lenticels',
  'growth_cracks',
  'greening',
  'hollow_heart',
  'blackheart',
  'senescence',
  'berries',
  'ladybird',
  'hopperburn',
  'slugs_grubs',
  'other_insect',
] as const;
export type Suspect = (typeof SUSPECTS)[number];

/** Most urgent first. */
export const URGENCIES = ['URGENT', 'MEDIUM', 'MONITOR', 'NONE'] as const;
export type Urgency = (typeof URGENCIES)[number];

export const isMoreUrgent = (one: Urgency, other: Urgency): boolean =>
  URGENCIES.indexOf(one) < URGENCIES.indexOf(other);

export const SCOPES = ['leaf', 'plant', 'tuber', 'field'] as const;
export type Scope = (typeof SCOPES)[number];

/** In the order that a crop passes through them. */
export const STAGES = [
  'sprouting',
  'vegetative',
  'tuber_initiation',
  'bulking',
  'maturation',
  'harvested',
] as const;
export type Stage = (typeof STAGES)[number];

export const REJECT_REASONS = ['blurry', 'too_dark', 'not_potato', 'subject_too_small'] as const;
export type RejectReason = (typeof REJECT_REASONS)[number];

export const CONTEXT_TAGS = ['frost', 'wind', 'herbicide_drift', 'soil_compaction'] as const;
export type ContextTag = (typeof CONTEXT_TAGS)[number];

export const RISK_LABELS = ['late_blight', 'frost', 'heat_stress', 'early_blight'] as const;
export type RiskLabel = (typeof RISK_LABELS)[number];

/** How damage lies in a field. Each is a fact of the knowledge base and has a drawing in the app. */
export const FIELD_PATTERNS = [
  'field_edge',
  'hollows',
  'strips',
  'patches',
  'scattered',
  'whole_field',
] as const;
export type FieldPattern = (typeof FIELD_PATTERNS)[number];

export const LOCALES = ['en', 'es', 'pt', 'hi'] as const;
export type Locale = (typeof LOCALES)[number];

export const UNITS = ['C', 'F'] as const;
export type Units = (typeof UNITS)[number];

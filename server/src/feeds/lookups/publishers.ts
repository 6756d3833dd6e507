import type { Bilingual } from '@/core/contract/bilingual';

export const TRANSPORT_DEPARTMENT: Bilingual = { zh: '運輸署', en: 'Transport Department' };

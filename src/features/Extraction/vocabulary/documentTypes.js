import { splitPhrases } from './splitPhrases';

/** A title decides the type. Without one, the type with the most cues in the text wins. */
export const DOCUMENT_TYPES = [
  {
    type: 'registration',
    titles: splitPhrases(`registration certificate, certificate of registration, registration card,
      motor vehicle registration, vehicle licence, vehicle license, licence disc`),
    cues: splitPhrases(`tax administration, mvid, owner trn, registered owner, registered keeper,
      department of motor vehicles, registration expir, registration valid, vehicle registration`),
  },
  {
    type: 'fitness',
    titles: splitPhrases(`certificate of fitness, fitness certificate, warrant of fitness,
      roadworthiness, roadworthy certificate, test certificate, inspection certificate,
      certificate of inspection, vehicle inspection report`),
    cues: splitPhrases('island traffic authority, fitness, examiner, examination depot, mvr no'),
  },
  {
    type: 'insurance',
    titles: splitPhrases(`certificate of insurance, insurance certificate, cover note, motor policy,
      motor insurance, vehicle insurance, car insurance, auto insurance, automobile insurance,
      liability insurance, insurance card, insurance identification, insurance id card, auto policy,
      proof of insurance, evidence of insurance, policy schedule, insurance schedule, package policy,
      insurance policy, policy declarations, declarations page, certificate of currency`),
    cues: splitPhrases(`insurance, policy, policyholder, insured, insurer, premium, coverage, naic,
      third party, comprehensive, period of cover, underwrit`),
  },
];

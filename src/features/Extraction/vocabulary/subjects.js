import { splitPhrases } from './splitPhrases';

/** Words that say what a nearby date label refers to. */
export const SUBJECTS = {
  document: splitPhrases('certificate, document, this card, id card, identification card'),
  insurance: splitPhrases(`insurance, insurans, assurance, takaful, policy, pol, cover, coverage,
    risk, binder, own damage, od`),
  fitness: splitPhrases('fitness, roadworthiness, inspection, test, mot, nct, wof, cof'),
  registration: splitPhrases(`registration, reg, regn, rego, vehicle licence, vehicle license,
    road licence, road license, licence disc, license disc, road tax, tax, decal`),
  // Policies that bundle these print a separate, often longer, period for them.
  secondaryCover: splitPhrases(`third party, tp, liability, pa, cpa, personal accident,
    owner driver`),
  previous: splitPhrases(`previous, previously, prev, prior, preceding, former, old, last, existing,
    original, expiring policy, expiring insurance, expired policy, last year's, active tp, history,
    replaces, supersedes`),
  unrelated: splitPhrases(`licence, license, licences, licenses, lic, dl, driver, drivers, driving,
    learner, passport, visa, mastercard, card, national id, permit, badge, quote, quotation, offer,
    price, promotion, promo, voucher, coupon, discount, warranty, guarantee, membership,
    subscription, roadside, rsa, breakdown, assistance, add on, service, servicing, payment,
    payments, instalment, instalments, installment, installments, billing, direct debit, loan, lease,
    finance, rental, hire, courtesy car, travel, green card, foreign use, grace, cooling off, waiting,
    claim, claims, ncb, ncd, bonus, puc, pollution, emission, emissions, coe, endorsement, change,
    changes, amendment, cancellation, suspension, reminder, link, password, next, agent licence,
    appointment, commission, accreditation, calibration, extinguisher, tracker, home, household`),
};

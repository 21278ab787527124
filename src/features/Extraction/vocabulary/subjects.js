import { expandPhrases, splitPhrases } from './splitPhrases';

/** Words that say what a nearby date label refers to. */
export const SUBJECTS = {
  document: splitPhrases(
    'certificate, cert, document, disc, sticker, this card, id card, identification card',
  ),
  insurance: splitPhrases(`insurance, insurans, assurance, takaful, policy, pol, cover, coverage,
    risk, binder, own damage, od, insurance card, liability card`),
  fitness: splitPhrases('fitness, roadworthiness, inspection, test, mot, nct, wof, cof'),
  registration: splitPhrases(`registration, reg, regn, rego, vehicle licence, vehicle license,
    road licence, road license, licence disc, license disc, road tax, tax, decal,
    registration card`),
  // Policies that bundle these print a separate, often longer, period for them.
  secondaryCover: splitPhrases(`third party, tp, liability, pa, cpa, personal accident,
    owner driver`),
  previous: [
    ...splitPhrases(`previous, previously, prev, prior, preceding, former, old, last, existing,
    original, last year's, active tp, history, replaces, supersedes`),
    ...expandPhrases(
      'expired *, expiring *',
      'policy, insurance, cover, certificate, registration, fitness, licence',
    ),
  ],
  // On a registration this is the vehicle's licence; elsewhere it is the driver's.
  licence: splitPhrases('licence, license, licences, licenses, lic'),
  // Papers that a driver may store as documents of their own.
  otherPaper: splitPhrases(`dl, driver, drivers, driving, learner, passport, national id,
    warranty, guarantee, membership, subscription, roadside, rsa, breakdown, assistance,
    green card, puc, pollution, emission, emissions, coe`),
  transaction:
    splitPhrases(`visa, mastercard, card, quote, quotation, offer, price, promotion, promo,
    voucher, coupon`),
  unrelated: splitPhrases(`discount, add on, service, servicing, payment, payments, instalment,
    instalments, installment, installments, billing, direct debit, loan, finance, hire, courtesy car,
    travel, foreign use, grace, cooling off, waiting, claim, claims, ncb, ncd, bonus, endorsement,
    change, changes, amendment, cancellation, suspension, reminder, link, password, next,
    agent licence, appointment, commission, accreditation, calibration, extinguisher, tracker,
    permit, badge, lease, lien, rental`),
};

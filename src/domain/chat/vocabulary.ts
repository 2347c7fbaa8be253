// Comma-separated terms for `compileTerms` that more than one field needs.

export const BANK_TERMS = `
  vietcombank, vcb, techcombank, techcom, tcb, vietinbank, vietin, bidv, agribank, acb, mb ?bank,
  mb, vp ?bank, tp ?bank, sacombank, vib, shb, ocb, msb, hd ?bank, eximbank, seabank, lpbank,
  shinhan, timo, momo, zalo ?pay, vnpay, viettel ?(?:pay|money), paypal`;

export const CARRIER_TERMS = `
  viettel, (?:vn )?vinaphone, (?:vn )?mobifone, vietnamobile, itel, wintel`;

export const HONORIFIC_TERMS = `
  anh, chị, em, cô, chú, bác, dì, cậu, mợ, thím, ông, bà, thầy, bé, sếp, bs, bác sĩ, ts, ths,
  cô giáo, sư cô, mrs?, ms, miss, dr, madam`;

export const PRODUCT_TERMS = `
  bó, giỏ, lẵng, kệ, hộp, bình, chậu, vòng, cành, bông, cái, bouquets?, baskets?, stands?, box(?:es)?`;

export const DELIVERY_TERMS = `
  giao, ship, gửi, lấy, ghé, nhận, mang, đem, chở, cần, có mặt, phải có, setup, set up, thời gian,
  deliver(?:y|ed)?, send, pick ?(?:it )?up, collect, need(?:ed)?, arrive, ready, date, time`;

export const CORRECTION_TERMS = `
  nhầm, (?:ghi|gửi|bị|à) lộn, đổi, sửa lại, à không, thôi(?! gian), mới đúng, chuyển sang, actually,
  sorry, instead, change, make it, correction, move`;

export const MONTH_TERMS = `
  jan(?:uary)?, feb(?:ruary)?, mar(?:ch)?, apr(?:il)?, may, june?, july?, aug(?:ust)?,
  sep(?:t|tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`;

export const WEEKDAY_TERMS = `
  sun(?:day)?, mon(?:day)?, tue(?:s|sday)?, wed(?:nesday)?, thu(?:rs?|rsday)?, fri(?:day)?,
  sat(?:urday)?`;

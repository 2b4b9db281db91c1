import type { GymLocation } from "@gym/contract/gyms/location";
import { isAdultOn } from "@gym/contract/members/accounts/age";
import {
  NOT_A_PHONE_NUMBER,
  phoneNumber,
} from "@gym/contract/members/accounts/contact";
import { memberName } from "@gym/contract/members/accounts/member";
import { toE164 } from "@gym/contract/members/accounts/phone";
import { rosterErrors, type MemberColumn } from "@gym/contract/office/roster";
import { calendarDate, email, text } from "@gym/contract/platform/fields";
import { gymFinder } from "#gyms";
import { CellError, checked } from "#platform/files/cellError";
import { dateParserFor } from "#platform/files/dates";
import type { RowReader } from "#platform/files/rowReader";

export interface MemberLine {
  row: number;
  name: string;
  birthDate: string;
  email: string | null;
  phone: string | null;
  hadLandline: boolean;
  gym: GymLocation;
  paidUntil: string;
  cardRef: string | null;
}

interface Setting {
  gyms: readonly GymLocation[];
  today: string;
  homeCountry: Parameters<typeof toE164>[1];
}

const WORDS = {
  repeated: {
    en: "Row {row} has this too. Each member needs their own.",
    ja: "{row}行目と重複しています。会員ごとに別のものが必要です。",
  },
  unknownGym: {
    en: "No gym has the code “{code}”.",
    ja: "コード「{code}」の店舗はありません。",
  },
  onlyLandline: {
    en: "This number takes no texts, so this member needs an e-mail address or a mobile number.",
    ja: "この番号ではSMSを受信できません。メールアドレスか携帯電話番号が必要です。",
  },
  cardNumber: {
    en: "This looks like a card's number. Give the gateway's reference for the card instead.",
    ja: "カード番号のようです。決済ゲートウェイが発行したカードの参照番号を入力してください。",
  },
  rounded: {
    en: "A spreadsheet has rounded this value. Format the column as text and enter it again.",
    ja: "表計算ソフトが値を丸めています。列の書式を文字列にして入力し直してください。",
  },
};

const cardReference = text(200);
const ROUNDED = /^\d[.,]\d+E\+\d+$/i;

function isCardNumber(cell: string): boolean {
  const digits = cell.normalize("NFKC").replace(/[ -]/g, "");
  if (!/^[2-6]\d{13,15}$/.test(digits)) return false;
  const luhnSum = [...digits].reverse().reduce((sum, digit, position) => {
    const weighted = Number(digit) * (position % 2 ? 2 : 1);
    return sum + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return luhnSum % 10 === 0;
}

function readCardRef(cell: string): string | null {
  if (ROUNDED.test(cell)) throw new CellError(WORDS.rounded);
  if (isCardNumber(cell)) throw new CellError(WORDS.cardNumber);
  return cell ? checked(cardReference, cell) : null;
}

function readPhone(cell: string, { homeCountry }: Setting) {
  if (!cell) return null;
  if (ROUNDED.test(cell)) throw new CellError(WORDS.rounded);
  const phone = toE164(checked(phoneNumber, cell), homeCountry);
  if (!phone) throw new CellError(NOT_A_PHONE_NUMBER);
  return phone;
}

function dateReader(reader: RowReader<MemberColumn>, column: MemberColumn) {
  const parse = dateParserFor(reader.cellsIn(column));
  return (cell: string) => checked(calendarDate, parse(cell));
}

function ofAnAdult(birthDate: string, { today }: Setting): string {
  if (!isAdultOn(birthDate, today)) throw new CellError(rosterErrors.too_young);
  return birthDate;
}

/** The file's members. A landline is left out, since the number is there to sign in with. */
export function readMembers(
  reader: RowReader<MemberColumn>,
  setting: Setting,
): Promise<MemberLine[]> {
  const findGym = gymFinder(setting.gyms);
  const readBirthDate = dateReader(reader, "birth_date");
  const readPaidUntil = dateReader(reader, "paid_until");
  const rowsByContact = new Map<string, number>();

  function unique(contact: string, row: number): string {
    const earlier = rowsByContact.get(contact);
    if (earlier) throw new CellError(WORDS.repeated, { row: earlier });
    rowsByContact.set(contact, row);
    return contact;
  }

  function readGym(code: string): GymLocation {
    const gym = findGym(code);
    if (!gym) throw new CellError(WORDS.unknownGym, { code });
    return gym;
  }

  return reader.map((read, row) => {
    const person = {
      row,
      name: read("name", (cell) => checked(memberName, cell)),
      birthDate: read("birth_date", (cell) =>
        ofAnAdult(readBirthDate(cell), setting),
      ),
      email: read("email", (cell) =>
        cell ? unique(checked(email, cell), row) : null,
      ),
    };
    const phone = read("phone", (cell) => {
      const given = readPhone(cell, setting);
      if (given?.takesTexts)
        return { phone: unique(given.number, row), hadLandline: false };
      if (person.email !== null) return { phone: null, hadLandline: !!given };
      throw new CellError(
        given ? WORDS.onlyLandline : rosterErrors.contact_needed,
      );
    });
    return {
      ...person,
      ...phone,
      gym: read("home_gym", readGym),
      paidUntil: read("paid_until", readPaidUntil),
      cardRef: read("card_ref", readCardRef),
    } as MemberLine;
  });
}

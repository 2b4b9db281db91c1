-- The folding of contract/src/platform/searchText.ts, with the words run together. Letters outside ASCII are
-- listed, since what lower() does with them depends on the database's locale.
create or replace function name_key(name text) returns text language sql immutable parallel safe
return regexp_replace(
  case when octet_length(name) = char_length(name) then lower(name collate "C") else regexp_replace(
    normalize(replace(replace(replace(replace(translate(
      regexp_replace(
        lower(normalize(name, nfkd) collate "C"),
        '[\u0300-\u036f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufe00-\ufe0f\ufeff\U000e0100-\U000e01ef.''‘’ʼ]', '', 'g'
      ),
      'ぁあぃいぅうぇえぉおかきくけこさしすせそたちっつてとなにぬねのはひふへほまみむめもゃやゅゆょよらりる'
      'れろゎわゐゑをんゕゖァィゥェォッャュョヮヰヱヵヶÆÐØÞðøĐđĦħıŁłŊŒŦŧƏΑΒΓΔΕΖΗΘ'
      'ΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩςЂЄЅІЈЉЊЋЏАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШ'
      'ЩЪЫЬЭЮЯҐẞ之亞來冨凜區國圓增壽學實將峯嵜嶋嶌廣彌德惠斎曾會栁桒條榮槇樂橫檜櫻淵淺澁澤濱濵瀧瀨'
      '眞碕禮籠縣與舘莊萬薗藏豐遙邉邊醬鐵關驛髙鹽麵黑齊齋龍﨑𠮷',
      'アアイイウウエエオオカキクケコサシスセソタチツツテトナニヌネノハヒフヘホマミムメモヤヤユユヨヨラリル'
      'レロワワイエヲンケケアイウエオツヤユヨワイエケケædoþdoddhhillŋœttəαβγδεζηθ'
      'ικλμνξοπρστυφχψωσђєѕіјљњћџабвгдежзиклмнопрстуфхцчш'
      'щъыьэюяґßノ亜来富凛区国円増寿学実将峰崎島島広弥徳恵斉曽会柳桑条栄槙楽横桧桜渕浅渋沢浜浜滝瀬'
      '真崎礼篭県与館荘万園蔵豊遥辺辺醤鉄関駅高塩麺黒斉斉竜崎吉'
    ), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th'), nfc),
    '(?<=[\u4e00-\u9fff])ガ(?=[\u4e00-\u9fff]|$)', 'ケ', 'g'
  ) end,
  '[][\s.'',;:/()"“”、。・·「」『』【】〒\u2010-\u2015−-]', '', 'g'
);

reindex index idx_member_name;
reindex index idx_member_name_turned;
reindex index idx_member_name_end;

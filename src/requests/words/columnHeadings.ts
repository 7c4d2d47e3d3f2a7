import { listPhrases } from './lexicon';
import type { Phrases } from './wordTable';

/**
 * What a column of a pasted table holds. The cells of a `plain` column explain themselves, `former` holds the value
 * before a change, and `detail` holds nothing that a rota records.
 */
export type ColumnRole = 'plain' | 'day' | 'start' | 'end' | 'break' | 'former' | 'detail';

/** All languages together, since a header is too short to show its own. */
const HEADINGS: Record<ColumnRole, Phrases> = {
  plain: `name(s), who, employee( name), staff( member), team( member), person, worker, (new )shift, (new )hours,
    (new )time(s), new, now, after, note(s), comment(s), remark(s), status, reason, type, action, change,
    nombre, empleado, empleada, trabajador(a), persona(l), quién, (nuevo )turno, (nuevo )horario, hora(s), nuevo, ahora,
    después, nota(s), observaciones, estado, motivo, tipo, cambio,
    nom, prénom, salarié(e), employé(e), agent, qui, (nouvel )horaire(s), créneau, heure(s), nouveau, après,
    remarque(s), commentaire(s), observation(s), statut, motif,
    mitarbeiter(in), ma, wer, schicht, dienst, zeit(en), uhrzeit, arbeitszeit, neu, nachher, bemerkung(en), notiz,
    hinweis, anmerkung, grund, art, änderung,
    nome, cognome, nominativo, dipendente, operatore, chi, (nuovo )orario, nuovo, dopo, stato,
    funcionário, funcionária, colaborador(a), quem, novo( horário), plantão, depois, obs, observação, observações,
    situação, сотрудник, фио, имя, фамилия, кто, смена, (новое )время, график, часы, стало, примечание, комментарий,
    статус, причина, ad( soyad), adı( soyadı), isim, personel, çalışan, kim, (yeni )vardiya, (yeni )saat(ler), mesai,
    yeni, not(lar), açıklama, durum,
    (ال)اسم, (اسم )الموظف(ة), الفريق, (ال)وردية, (ال)مناوبة, الدوام, الشفت, الفترة, الوقت, الجديد, بعد, (ال)ملاحظات,
    ملاحظة, الحالة, नाम, कर्मचारी, स्टाफ़, (नई )शिफ़्ट, (नया )समय, टाइम, ड्यूटी, पाली, अब, टिप्पणी, नोट, स्थिति, naam,
    名前, 氏名, スタッフ(名), 担当(者), シフト, 勤務(時間), 時間(帯), 変更後, 新, 備考, メモ, 状態, 区分, 内容,
    이름, 성명, 직원(명), 근무자, 담당(자), 근무( 시간), 근무시간, 시간, 변경( )후, 변경, 비고, 메모, 상태, 구분, 내용,
    姓名, 员工, 員工, 人员, (新)班次, 班别, 班別, (新)时间, 時間, 时段, 调整后, 調整後, 变更后, 改为, 备注, 備註, 状态, 类型`,
  day: `(new )date(s), (new )day(s), weekday, when, fecha, día(s), jour(s), datum, tag(e), wochentag, data, giorno, дата, день, дни,
    число, день недели, tarih, gün, التاريخ, اليوم, तारीख, दिनांक, दिन, वार, din, 日付, 日にち, 日, 曜日, 勤務日,
    날짜, 일자, 요일, 근무일, 日期, 星期, 周几`,
  start: `start(s), start time, from, in, time in, clock in, begin(s), (hora de )entrada, (hora de )inicio, desde, de,
    (heure de )début, arrivée, beginn, von, anfang, inizio, entrata, ingresso, dal(le), da(s), начало, с, приход,
    başlangıç, başlama, giriş, من, (ال)بداية, (ال)حضور, (ال)دخول, शुरू, से, आना, इन, 開始(時間), 開始時刻, 出勤, 始業, 入り,
    시작( 시간), 출근( 시간), 开始(时间), 上班`,
  end: `end(s), end time, finish( time), to, until, till, out, time out, clock out, (hora de )salida, (hora de )fin,
    hasta, a, heure de fin, départ, ende, bis, fine, uscita, al(le), saída, fim, término, até, às, конец, окончание,
    до, по, уход, bitiş, çıkış, إلى, حتى, (ال)نهاية, (ال)انصراف, (ال)خروج, ख़त्म, समाप्त, तक, जाना, आउट, 終了(時間),
    終了時刻, 退勤, 終業, 上がり, 종료( 시간), 퇴근( 시간), 结束(时间), 結束, 下班`,
  break: `break(s), lunch( break), meal break, pausa, descanso, comida, almuerzo, pause, repas, intervalo, almoço, перерыв,
    обед, mola, yemek, (ال)استراحة, (खाने का )ब्रेक, लंच, 休憩(時間), 휴게( 시간), 휴게시간, 휴식, 午休, 休息时间`,
  former: `old( shift), old hours, old time(s), old day, old date, was, before, current( shift), current hours,
    original( shift), previous, antes, anterior, actual, turno anterior, turno actual, horario anterior,
    horario actual, avant, ancien( horaire), horaire actuel, prévu, alt, bisher, vorher, geplant, prima,
    vecchio( orario), orario attuale, atual, horário atual, antigo, было, старое время, eski( saat), eski vardiya,
    önceki, mevcut, قبل, السابق, الحالي, الوقت السابق, पहले, पुराना( समय), पुरानी शिफ़्ट, 変更前, 旧, 現在, 변경( )전, 기존,
    原班次, 原时间, 原定, 原排班, 调整前, 調整前, 变更前`,
  detail: `no, nr, id, role, position, job, department, dept, location, site, store, branch, zone, area, section, station,
    room, ward, unit, floor, route, client, phone, tel, mobile, ext, rate, total( hours), total hrs,
    puesto, cargo, lugar, zona, sala, planta, sección, tienda, cliente, teléfono, total horas,
    poste, fonction, lieu, salle, rayon, secteur, téléphone, matricule,
    funktion, abteilung, bereich, (einsatz)ort, filiale, raum, objekt, kunde, telefon, summe, gesamt,
    ruolo, mansione, reparto, luogo, sede, postazione, totale, função, setor, local, posto, loja, telefone,
    должность, отдел, объект, место, точка, пост, участок, телефон, итого, всего,
    görev, bölüm, birim, yer, nokta, şube, toplam, م, الرقم, الوظيفة, القسم, الموقع, المكان, الفرع, الهاتف, المجموع,
    क्रम, पद, विभाग, जगह, स्थान, फ़ोन, कुल, 番号, 役職, 部署, 場所, 店舗, 持ち場, ポジション, 電話, 合計,
    번호, 직책, 부서, 장소, 매장, 위치, 구역, 연락처, 합계, 序号, 工号, 岗位, 职位, 部门, 地点, 门店, 区域, 电话, 合计`,
};

/** Cells that repeat the one before them. */
const DITTO_MARKS = `", 〃, ″, ”, “, -"-, -//-, ditto, idem, dito, ídem, то же, aynı, نفسه, वही, 同上, 同左, 상동`;

let roleByHeading: Map<string, ColumnRole> | undefined;
let dittoMarks: Set<string> | undefined;

/** `heading` is folded. */
export function getColumnRole(heading: string): ColumnRole | undefined {
  roleByHeading ??= new Map(
    (Object.keys(HEADINGS) as ColumnRole[]).flatMap((role) =>
      listPhrases(HEADINGS[role]).map((phrase) => [phrase, role] as const),
    ),
  );
  return roleByHeading.get(heading);
}

/** `cell` is folded. */
export function isDittoMark(cell: string): boolean {
  return (dittoMarks ??= new Set(listPhrases(DITTO_MARKS))).has(cell);
}

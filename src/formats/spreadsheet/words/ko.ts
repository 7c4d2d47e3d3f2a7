import type { SheetWordTable } from './sheetWordTable';

export const ko: SheetWordTable = {
  name: '이름, 성명, 성함, 직원, 근무자, 사원, 담당자, 근로자',
  firstName: '명',
  surname: '성',
  date: '날짜, 일자, 근무일, 일, 요일, 일시',
  start: '시작, 출근',
  end: '종료, 퇴근, 끝',
  shift: '근무, 시프트, 교대, 듀티, 스케줄',
  hours: '시간, 근무시간',
  break: '휴게, 휴식',
  note: '비고, 메모, 특이사항, 행사',
  status: '상태',
  detail: '번호, 순번, 연번, 사번, 직급, 직책, 직위, 직종, 역할, 부서, 소속, 매장, 연락처, 시급, 주차',
  total: '합계, 총계, 소계, 계, 총, 인원, 영업시간',
  vacancy: '공석, 미정, 미배정, 결원',
  legend: '범례, 근무코드, 기호',
  metadata: '작성, 수정, 출력',
  weekEnding: '까지의 주',
  off: `휴, 휴무, 휴무일, 휴일, 휴가, 연, 연차, 연가, 월차, 병가, 공가, 경조, 오프, 비번, 비,
    주휴, 대휴, 공휴일, 휴직, 육아휴직, 결근, 쉼, o, of, ×`,
  weekdayInitials: '일 | 월 | 화 | 수 | 목 | 금 | 토',
};

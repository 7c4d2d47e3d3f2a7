import type { SheetWordTable } from './sheetWordTable';

export const zh: SheetWordTable = {
  name: '姓名, 名字, 员工, 人员, 职工, 值班人, 店员',
  firstName: '名',
  surname: '姓',
  date: '日期, 日, 星期, 周几',
  start: '开始, 上班, 起, 起始, 签到',
  end: '结束, 下班, 止, 截止, 签退',
  shift: '班次, 班别, 排班, 班, 班种',
  hours: '时间, 工时, 时长, 小时, 时段',
  break: '休息, 午休, 用餐',
  note: '备注, 注, 事项',
  status: '状态',
  detail: '序号, 工号, 编号, 岗位, 职位, 职务, 角色, 部门, 科室, 门店, 班组, 电话, 时薪, 周次',
  total: '合计, 总计, 小计, 共计, 统计, 人数, 天数, 总工时, 营业时间',
  vacancy: '空缺, 待定, 待招, 未分配, 缺人',
  legend: '图例, 说明, 班次说明',
  metadata: '制表, 更新, 打印, 导出',
  weekEnding: '截至',
  off: `休, 休息, 休息日, 休假, 休班, 公休, 轮休, 调休, 补休, 周休, 年假, 年休, 病假, 事假, 婚假,
    产假, 请假, 放假, 假, 病, ×`,
  weekdayInitials: '日, 天, 七 | 一 | 二 | 三 | 四 | 五 | 六',
};

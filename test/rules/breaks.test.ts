import {createRestedTimeline, DUTY_START_TIME, findAllWarnings, getDutyPeriod} from './scenario';

describe('Art. 7: breaks', () => {
  test('a warning marks the driving past 4 h 30 min and names the breaks taken', () => {
    const timeline = createRestedTimeline(
      ['driving', 200],
      ['break', 20],
      ['driving', 50],
      ['unknown', 25],
      ['driving', 50],
      ['break', 45],
    );

    expect(findAllWarnings(timeline)).toEqual([
      {
        id: `continuousDriving-${DUTY_START_TIME}`,
        rule: 'continuousDriving',
        period: getDutyPeriod(0, 345),
        occurrenceTime: DUTY_START_TIME + 315,
        excessPeriod: getDutyPeriod(315, 345),
        actualMinutes: 300,
        limitMinutes: 270,
        seriousness: 'serious',
        article: '7',
        isProvisional: false,
        unknownMinutes: 25,
        longestBreakMinutes: 25,
        firstBreakPart: getDutyPeriod(200, 220),
      },
    ]);
  });

  test('a warning is provisional until a full break is recorded', () => {
    const timeline = createRestedTimeline(['driving', 280], ['break', 44]);

    expect(findAllWarnings(timeline)).toMatchObject([
      {isProvisional: true, longestBreakMinutes: 0, firstBreakPart: null},
    ]);
  });

  test('a warning keeps its id when later data worsens it', () => {
    const [earlier] = findAllWarnings(createRestedTimeline(['driving', 280]));
    const [later] = findAllWarnings(createRestedTimeline(['driving', 400], ['break', 45]));

    expect(later.id).toBe(earlier.id);
  });
});

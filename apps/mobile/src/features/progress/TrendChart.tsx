import { dayOf, ON_TRACK_PCT, type ResultSummary } from '@stationsklar/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Polyline, Svg, Text as SvgText } from 'react-native-svg';
import { formatDay, percent } from '../../lib/german';
import { font, useColors } from '../../theme';

const HEIGHT = 150;
const PLOT = { left: 44, inset: 16, top: 10, bottom: HEIGHT - 32 };
const WIDTH_PER_LABEL = 42;

/** Takes the results oldest first. */
export function TrendChart({ results }: { results: ResultSummary[] }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const scores = results.map((result) => result.overallPct);
  const floor = Math.min(40, Math.floor(Math.min(...scores) / 20) * 20);
  const span = width - PLOT.left - 2 * PLOT.inset;
  const xOf = (index: number): number =>
    PLOT.left + PLOT.inset + span * (results.length > 1 ? index / (results.length - 1) : 0.5);
  const yOf = (score: number): number =>
    PLOT.bottom - ((score - floor) / (100 - floor)) * (PLOT.bottom - PLOT.top);
  const labelEvery = Math.max(1, Math.ceil(((results.length - 1) * WIDTH_PER_LABEL) / span));
  const label = { fontFamily: font.bold, fontSize: 12, fill: colors.muted };

  return (
    <View
      accessible
      role="img"
      aria-label={`Ihre letzten Ergebnisse: ${scores.map(percent).join(', ')}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {span > 0 && (
        <Svg width={width} height={HEIGHT}>
          {[100, ON_TRACK_PCT, floor].map((score) => (
            <G key={score}>
              <SvgText {...label} x={0} y={yOf(score) + 4}>
                {percent(score)}
              </SvgText>
              <Line
                x1={PLOT.left}
                x2={width}
                y1={yOf(score)}
                y2={yOf(score)}
                strokeWidth={2}
                {...(score === ON_TRACK_PCT
                  ? { stroke: colors.brand.solid, strokeDasharray: '5 5' }
                  : { stroke: colors.border })}
              />
            </G>
          ))}
          <Polyline
            points={scores.map((score, index) => `${xOf(index)},${yOf(score)}`).join(' ')}
            fill="none"
            stroke={colors.blue.bar}
            strokeWidth={4}
            strokeLinejoin="round"
          />
          {results.map(({ id, overallPct, createdAt }, index) => (
            <G key={id}>
              <Circle
                cx={xOf(index)}
                cy={yOf(overallPct)}
                r={6}
                fill={colors.card}
                stroke={colors.blue.bar}
                strokeWidth={3}
              />
              {(results.length - 1 - index) % labelEvery === 0 && (
                <SvgText {...label} x={xOf(index)} y={HEIGHT - 6} textAnchor="middle">
                  {formatDay(dayOf(new Date(createdAt)), 'short')}
                </SvgText>
              )}
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}

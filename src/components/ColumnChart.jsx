// A column chart with one highlighted column, which a tap moves.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { BarChart } from 'react-native-chart-kit/v2'
import { Rect } from 'react-native-svg'
import { FONT_FAMILIES, SPACING } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'

const CHART_HEIGHT = 148
const MAX_COLUMN_WIDTH = 44
const MIN_COLUMN_HEIGHT = 2
const COLUMN_RADIUS = 6
const VALUE_DOMAIN = { includeZero: true, nice: false }

function getColumnColor(colors, value, isSelected) {
  if (value < 0) return isSelected ? colors.danger : colors.dangerSoft
  return isSelected ? colors.accent : colors.accentSoft
}

/** columns is [{ label, value }]. description replaces the picture for a screen reader. */
export default function ColumnChart({ columns, description, selectedIndex, onSelect }) {
  const { colors } = useTheme()
  const [width, setWidth] = useState(0)
  const theme = {
    background: colors.transparent,
    plotBackground: colors.card,
    text: colors.text,
    mutedText: colors.textSecondary,
    typography: { fontFamily: FONT_FAMILIES.textMedium, axisLabelSize: 12 },
  }

  function renderColumn({ bar }) {
    const columnWidth = Math.min(bar.width, MAX_COLUMN_WIDTH)
    const height = Math.max(bar.height, MIN_COLUMN_HEIGHT)
    return (
      <Rect
        x={bar.x + (bar.width - columnWidth) / 2}
        y={bar.value < 0 ? bar.baselineY : bar.baselineY - height}
        width={columnWidth}
        height={height}
        rx={Math.min(COLUMN_RADIUS, columnWidth / 2, height / 2)}
        fill={getColumnColor(colors, bar.value, bar.dataIndex === selectedIndex)}
      />
    )
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && (
        <View aria-hidden>
          <BarChart
            data={columns.map(({ value }, index) => ({ index, value }))}
            xKey="index"
            yKey="value"
            width={width}
            height={CHART_HEIGHT}
            theme={theme}
            yDomain={VALUE_DOMAIN}
            barWidthRatio={0.94}
            showHorizontalGridLines={false}
            showYAxisLabels={false}
            formatXLabel={(index) => columns[index].label}
            // The chart reserves room for value labels even when they are hidden.
            formatYLabel={() => ''}
            renderBar={renderColumn}
            selectionAnimation={false}
            interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => onSelect(dataIndex) }}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // The negative margins cancel the chart's built-in padding.
  frame: {
    height: CHART_HEIGHT,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.sm,
    marginHorizontal: -SPACING.md,
  },
})

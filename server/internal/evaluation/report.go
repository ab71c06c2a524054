package evaluation

import (
	"fmt"
	"strings"
)

const (
	labelFormat = "%-36s"
	cellFormat  = "%14s"
)

const legend = `
No pavement: the model without its pavement correction.
Air, Ground: that temperature stands for the road's, and warns at 0 °C or below in any hour.
Air + precip: warns of air at 0 °C or below with precipitation.
`

// FormatReport returns the scores as text tables. A score without any step to rest on is "-".
func (s *Scores) FormatReport() string {
	var text strings.Builder
	fmt.Fprintf(&text, "Stations: %d. Each one's first %g h are spin-up and not scored.\n", s.stationCount, minSpinUp.Hours())
	fmt.Fprintf(&text, "3-hour steps: %d with a temperature (%d frozen); %d slippery, %d other (%d unsalted).\n\n",
		s.model.absoluteErrorC.count, s.model.frozenHitRate.count,
		s.model.slipperyHitRate.count, s.model.falseAlarmRate.count, s.model.unsaltedAlarmRate.count)
	s.writeMethodTable(&text)
	text.WriteString(legend + "\n")

	writeRow(&text, "Error after one observation, °C", "With it", "Without it")
	for index, hours := range leadHours {
		writeRow(&text, fmt.Sprintf("  %d h later", hours),
			formatMean(s.errorWithObservationC[index]), formatMean(s.errorWithoutObservationC[index]))
	}
	return text.String()
}

func (s *Scores) writeMethodTable(text *strings.Builder) {
	writeRow(text, "", "Model", "No pavement", "Air", "Ground", "Air + precip")
	methods := []*methodScores{&s.model, &s.withoutPavement, &s.airTemp, &s.groundTemp, &s.freezingPrecip}
	writeScore := func(label string, getScore func(*methodScores) mean) {
		cells := make([]string, len(methods))
		for index, method := range methods {
			cells[index] = formatMean(getScore(method))
		}
		writeRow(text, label, cells...)
	}

	writeScore("Mean absolute error, °C", func(m *methodScores) mean { return m.absoluteErrorC })
	writeScore("Bias, °C", func(m *methodScores) mean { return m.biasC })
	writeScore("Frozen road hit rate", func(m *methodScores) mean { return m.frozenHitRate })
	writeScore("Slippery step hit rate", func(m *methodScores) mean { return m.slipperyHitRate })
	for index, state := range warningStates {
		writeScore("  shown as "+string(state), func(m *methodScores) mean { return m.hitRateByState[index] })
	}
	writeScore("False alarm rate", func(m *methodScores) mean { return m.falseAlarmRate })
	for index, state := range warningStates {
		writeScore("  shown as "+string(state), func(m *methodScores) mean { return m.falseAlarmRateByState[index] })
	}
	writeScore("False alarm rate, unsalted steps", func(m *methodScores) mean { return m.unsaltedAlarmRate })
}

func writeRow(text *strings.Builder, label string, cells ...string) {
	fmt.Fprintf(text, labelFormat, label)
	for _, cell := range cells {
		fmt.Fprintf(text, cellFormat, cell)
	}
	text.WriteByte('\n')
}

func formatMean(score mean) string {
	if score.count == 0 {
		return "-"
	}
	return fmt.Sprintf("%.3f", score.compute())
}

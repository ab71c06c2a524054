// Command evaluate scores the surface model against road weather stations.
// docs/model.md describes its input files.
package main

import (
	"errors"
	"flag"
	"fmt"
	"io"
	"os"

	"rimeline/server/internal/evaluation"
)

const usage = "usage: evaluate [-stations all|odd|even] DIRECTORY"

func main() {
	if err := run(os.Args[1:], os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(arguments []string, output io.Writer) error {
	flags := flag.NewFlagSet("evaluate", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	subset := flags.String("stations", "all", "rows of stations.csv to score")
	if err := flags.Parse(arguments); err != nil || flags.NArg() != 1 {
		return errors.New(usage)
	}

	directory := flags.Arg(0)
	stations, err := evaluation.LoadStations(os.DirFS(directory))
	if err != nil {
		return fmt.Errorf("%s: %w", directory, err)
	}
	stations, err = selectStations(stations, *subset)
	if err != nil {
		return err
	}
	if _, err := io.WriteString(output, evaluation.Evaluate(stations).FormatReport()); err != nil {
		return fmt.Errorf("write report: %w", err)
	}
	return nil
}

// selectStations lets constants be tuned on one half of the stations and tested on the other.
func selectStations(stations []evaluation.Station, subset string) ([]evaluation.Station, error) {
	if subset == "all" {
		return stations, nil
	}
	firstIndex, isHalf := map[string]int{"odd": 0, "even": 1}[subset]
	if !isHalf {
		return nil, fmt.Errorf("-stations is %q, expected all, odd or even", subset)
	}
	var half []evaluation.Station
	for index := firstIndex; index < len(stations); index += 2 {
		half = append(half, stations[index])
	}
	return half, nil
}

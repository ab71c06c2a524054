package apitest

import "sync"

// CountStatuses calls send requestCount times concurrently, and returns how often each status occurred.
func CountStatuses(requestCount int, send func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()

	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}

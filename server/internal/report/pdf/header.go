package pdf

import (
	"fmt"

	"tramo/server/internal/report"
)

var logoBounds = size{96, 32}

func (r *renderer) contentWidth() float64 { return r.paper.width - 2*marginSide }

// layOutHeader returns the header that every page repeats and the y at which content starts.
func (r *renderer) layOutHeader() (*page, float64) {
	header := &page{}
	left, right := marginSide, r.paper.width-marginSide
	var contractorLogo, clientLogo size
	if r.contractorLogo != nil {
		contractorLogo = r.contractorLogo.pixels.fit(logoBounds)
		left += contractorLogo.width + 12
	}
	if r.clientLogo != nil {
		clientLogo = r.clientLogo.pixels.fit(logoBounds)
		right -= clientLogo.width + 12
	}

	project := r.document.Project
	subtitle := r.locale.Contract + " " + project.ContractNumber
	if project.RoadName != nil {
		subtitle = report.Join(subtitle, *project.RoadName)
	}
	text := r.wrap(collapseSpaces(project.Name), styleProject, right-left).addLine(collapseSpaces(subtitle), styleSmallLabel)
	height := max(text.height(), contractorLogo.height, clientLogo.height)

	header.drawText(text, left, marginTop+(height-text.height())/2, alignLeft)
	if r.contractorLogo != nil {
		slot := box{marginSide, marginTop, contractorLogo.width, height}
		header.add(imageElement{slot.center(contractorLogo), *r.contractorLogo})
	}
	if r.clientLogo != nil {
		slot := box{r.paper.width - marginSide - clientLogo.width, marginTop, clientLogo.width, height}
		header.add(imageElement{slot.center(clientLogo), *r.clientLogo})
	}
	ruleY := marginTop + height + 6
	header.fill(box{marginSide, ruleY, r.contentWidth(), 1.25}, colorPrimary, 0)
	return header, ruleY + 14
}

func (r *renderer) drawFooter(target *page, volumeIndex, pageNumber, pageCount int) {
	y := r.paper.height - marginBottom + 10
	target.drawRule(marginSide, y, r.contentWidth(), colorBorder)
	target.drawText(r.wrap(report.Join(r.locale.Title, r.period), styleCaption, r.contentWidth()), marginSide, y+5, alignLeft)
	position := report.Join(r.formatVolume(volumeIndex), fmt.Sprintf(r.locale.PageFormat, pageNumber, pageCount))
	target.drawText(r.wrap(position, styleChip, r.contentWidth()), marginSide, y+5, alignRight)
}

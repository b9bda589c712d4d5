package httpapi_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tramo/server/internal/apitest"
	"tramo/server/internal/model"
)

func sendLogin(server *apitest.Server, email, password string) apitest.Response {
	return server.Anonymous().Post("/auth/login", model.LoginRequest{Email: email, Password: password})
}

func sendCode(server *apitest.Server, email, code string) apitest.Response {
	return server.Anonymous().Post("/auth/link", model.LinkRequest{Email: &email, Code: &code})
}

func sendLinkToken(server *apitest.Server, token string) apitest.Response {
	return server.Anonymous().Post("/auth/link", model.LinkRequest{Token: &token})
}

func sendPasswordReset(server *apitest.Server, token, newPassword string) apitest.Response {
	return server.Anonymous().Post("/auth/link", model.LinkRequest{Token: &token, NewPassword: &newPassword})
}

func newRegisterRequest(email, code string) model.RegisterRequest {
	return model.RegisterRequest{Email: &email, Code: &code, DisplayName: "Ana Ruiz", Password: apitest.Password, Language: model.LanguageEs}
}

func TestRegisterSignsInWithTheMailedCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := newRegisterRequest("ana@example.com", server.RequestCode("ana@example.com").Code)

	session := apitest.Decode[model.Session](server.Anonymous().Post("/auth/register", request))

	profile := apitest.Decode[model.User](server.NewClient(session).Get("/me"))
	require.Equal(t, session.User, profile)
	require.Equal(t, "ana@example.com", profile.Email)
}

func TestRegisterRejectsTheCodeOfAnotherEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode("ana@example.com")
	request := newRegisterRequest("ana@example.com", server.RequestCode("luis@example.com").Code)

	server.Anonymous().Post("/auth/register", request).RequireProblem(model.ProblemCodeInvalidCode)
}

func TestRegisterKeepsTheCodeValidWhenTheAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.Register("Ana Ruiz").User.Email
	code := server.RequestCode(email).Code

	server.Anonymous().Post("/auth/register", newRegisterRequest(email, code)).RequireProblem(model.ProblemCodeAccountExists)

	sendCode(server, email, code).RequireSuccess()
}

func TestRegisterRejectsAPasswordOutsideTheLimits(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := newRegisterRequest("ana@example.com", server.RequestCode("ana@example.com").Code)

	for password, expectedCode := range map[string]model.FieldErrorCode{
		"ñññññññ":               model.FieldErrorCodeTooShort,
		strings.Repeat("ñ", 37): model.FieldErrorCodeTooLong,
	} {
		request.Password = password
		server.Anonymous().Post("/auth/register", request).RequireFieldError("password", expectedCode)
	}
}

func TestLinkWithoutAnAccountStaysValidForRegister(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode("ana@example.com").Code

	sendCode(server, "ana@example.com", code).RequireProblem(model.ProblemCodeAccountRequired)

	server.Anonymous().Post("/auth/register", newRegisterRequest("ana@example.com", code)).RequireSuccess()
}

func TestRequestCodeRejectsAMalformedEmail(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous()

	for _, email := range []string{"ana", "ana@example", "Ana <ana@example.com>", "a@example.com,b@example.com", "a@example.com\r\nBcc: b@example.com"} {
		client.Post("/auth/code", model.CodeRequest{Email: email, Language: model.LanguageEn}).RequireFieldError("email", model.FieldErrorCodeInvalid)
	}
}

func TestLoginIgnoresTheCaseAndSurroundingSpacesOfTheEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RegisterEmail("ana@example.com", "Ana Ruiz")

	sendLogin(server, "  Ana@Example.COM ", apitest.Password).RequireSuccess()
}

func TestLoginDoesNotRevealWhetherTheAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.Register("Ana Ruiz").User.Email

	wrongPassword := sendLogin(server, email, "wrong password").RequireProblem(model.ProblemCodeInvalidCredentials)
	unknownEmail := sendLogin(server, apitest.NewEmail(), "wrong password").RequireProblem(model.ProblemCodeInvalidCredentials)

	require.Equal(t, wrongPassword, unknownEmail)
}

func TestLoginRejectsALongerPasswordWithTheSameFirst72Bytes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.Register("Ana Ruiz")
	password := strings.Repeat("x", 72)
	user.Put("/me/password", model.PasswordInput{CurrentPassword: apitest.Password, NewPassword: password}).RequireSuccess()

	sendLogin(server, user.User.Email, password+"y").RequireProblem(model.ProblemCodeInvalidCredentials)
}

func TestLinkWorksOnceUnderConcurrentUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	token := server.RequestCode(server.Register("Ana Ruiz").User.Email).Token

	responses := callConcurrently(6, func(int) apitest.Response { return sendLinkToken(server, token) })

	require.Equal(t, 1, countSuccesses(responses))
}

func TestLinkAndCodeExpire(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.Register("Ana Ruiz").User.Email
	secrets := server.RequestCode(email)

	server.Clock.Advance(16 * time.Minute)

	sendLinkToken(server, secrets.Token).RequireProblem(model.ProblemCodeInvalidCode)
	sendCode(server, email, secrets.Code).RequireProblem(model.ProblemCodeInvalidCode)
}

func TestCodeMayBeTypedWithASpace(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.Register("Ana Ruiz").User.Email
	code := server.RequestCode(email).Code

	sendCode(server, email, code[:3]+" "+code[3:]).RequireSuccess()
}

func TestCodeOfAnEarlierMailStaysValid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.Register("Ana Ruiz").User.Email
	earlierCode := server.RequestCode(email).Code
	server.RequestCode(email)

	sendCode(server, email, earlierCode).RequireSuccess()
}

func TestFiveWrongGuessesDisableTheCodeButNotTheLink(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.Register("Ana Ruiz").User.Email
	secrets := server.RequestCode(email)

	callConcurrently(5, func(int) apitest.Response { return sendCode(server, email, "wrong") })

	sendCode(server, email, secrets.Code).RequireProblem(model.ProblemCodeInvalidCode)
	sendLinkToken(server, secrets.Token).RequireSuccess()
}

func TestLinkResetsThePassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.Register("Ana Ruiz").User.Email

	sendPasswordReset(server, server.RequestCode(email).Token, "a new password").RequireSuccess()

	sendLogin(server, email, "a new password").RequireSuccess()
}

func TestPasswordResetRevokesOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	oldDevice := server.Register("Ana Ruiz")

	sendPasswordReset(server, server.RequestCode(oldDevice.User.Email).Token, "a new password").RequireSuccess()

	oldDevice.Get("/me").RequireProblem(model.ProblemCodeUnauthorized)
}

func TestOpeningTheLinkPageConsumesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	token := server.RequestCode(server.Register("Ana Ruiz").User.Email).Token

	page := server.Anonymous().Get("/auth/open?token=" + token).RequireSuccess()

	require.Contains(t, string(page.Body), `href="tramo://sign-in?token=`+token+`"`)
	sendLinkToken(server, token).RequireSuccess()
}

func TestMailedLinkCarriesThePurpose(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := model.CodeRequest{Email: apitest.NewEmail(), Language: model.LanguageEn, Purpose: new(model.CodePurposeResetPassword)}

	server.Anonymous().Post("/auth/code", request).RequireSuccess()

	require.Contains(t, server.WaitForSubject(request.Email, "Tramo code").Text, "/auth/open?purpose=resetPassword&token=")
}

func TestLinkPagePassesThePurposeToTheApp(t *testing.T) {
	t.Parallel()
	page := apitest.NewServer(t).Anonymous().Get("/auth/open?purpose=resetPassword&token=abc").RequireSuccess()

	require.Contains(t, string(page.Body), `href="tramo://sign-in?purpose=resetPassword&amp;token=abc"`)
}

func TestLinkPageFollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	page := apitest.NewServer(t).Anonymous().Get("/auth/open?token=abc", apitest.WithHeader("Accept-Language", "es-MX,en;q=0.5"))

	require.Contains(t, string(page.Body), "Abrir Tramo")
}

func TestLinkPageEscapesTheToken(t *testing.T) {
	t.Parallel()
	page := apitest.NewServer(t).Anonymous().Get("/auth/open?token=%22%3E%3Cscript%3E").RequireSuccess()

	require.NotContains(t, string(page.Body), "<script>")
}
